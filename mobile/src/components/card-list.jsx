import { FlatList } from "react-native";

const CONTENT_STYLE = { flexGrow: 1, gap: 12, paddingBottom: 4 };
const getItemId = (item) => item.id;

/** A virtualised list of cards. Each item has an `id`. */
export function CardList(listProps) {
  return (
    <FlatList
      keyExtractor={getItemId}
      contentContainerStyle={CONTENT_STYLE}
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      onEndReachedThreshold={0.5}
      {...listProps}
    />
  );
}
