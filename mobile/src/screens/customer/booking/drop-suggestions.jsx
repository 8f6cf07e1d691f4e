import { View } from "react-native";

import { Chip } from "@/components/chip";
import { useAddressSuggestions } from "@/screens/customer/address/use-address-suggestions";

const MAX_CHIPS_BY_GROUP = { saved: 3, recent: 2, garages: 1 };

/** Drop-offs that take one tap. The search screen lists all of them. */
export function DropSuggestions({ onSelect }) {
  const suggestions = useAddressSuggestions().flatMap(({ name, items }) =>
    items.slice(0, MAX_CHIPS_BY_GROUP[name])
  );
  if (suggestions.length === 0) return null;
  return (
    <View className="flex-row flex-wrap gap-2">
      {suggestions.map(({ id, icon, title, stop }) => (
        <Chip key={id} icon={icon} label={title} onPress={() => onSelect(stop)} />
      ))}
    </View>
  );
}
