import { SERVICES } from "@shayyal/backend/domain/services";

import { getPriceNames, setPrices } from "./operator/prices.js";
import { runOperatorCommand } from "./operator/run-operator-command.js";

const optionNames = [...new Set(SERVICES.flatMap(getPriceNames))];
const optionsUsage = optionNames.map((name) => `[--${name} N]`).join(" ");

await runOperatorCommand({
  usage: `npm run prices:set -- --project PROJECT_ID ${SERVICES.join("|")} ${optionsUsage}`,
  optionNames,
  async execute(firestore, service, options) {
    const prices = Object.entries(await setPrices(firestore, service, options));
    return `${service}: ${prices.map(([name, price]) => `${name} ${price}`).join(", ")}`;
  }
});
