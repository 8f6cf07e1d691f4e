import { Mirrored } from "@/components/mirrored";
import { Truck } from "@/design/artwork/truck";

export function ServiceArt({ service, width }) {
  return (
    <Mirrored>
      <Truck service={service} width={width} />
    </Mirrored>
  );
}
