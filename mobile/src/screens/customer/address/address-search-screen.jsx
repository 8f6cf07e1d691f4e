import { router } from "expo-router";
import { useDeferredValue, useEffect, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ErrorBanner } from "@/components/error-banner";
import { ListRow } from "@/components/list-row";
import { PendingState } from "@/components/pending-state";
import { Screen } from "@/components/screen";
import { ScreenHeader } from "@/components/screen-header";
import { Section } from "@/components/section";
import { Skeleton } from "@/components/skeleton";
import { StateMessage } from "@/components/state-message";
import { TextField } from "@/components/text-field";
import { useLanguage } from "@/i18n/use-language";
import { prepareSearchIndex, searchAddresses } from "@/maps/address-search";
import { useAddressTarget, useSearchOrigin } from "@/screens/customer/address/address-target";
import {
  toSuggestion,
  useAddressSuggestions
} from "@/screens/customer/address/use-address-suggestions";
import { createStop } from "@/screens/job/job-stops";
import { useIsOffline } from "@/state/connection-store";
import { selectExactPosition, useLocationStore } from "@/state/location-store";

function SuggestionRows({ items, onSelect }) {
  return (
    <View>
      {items.map(({ id, stop, ...rowProps }) => (
        <ListRow
          key={id}
          tone="secondary"
          trailing={null}
          onPress={() => onSelect(stop)}
          {...rowProps}
        />
      ))}
    </View>
  );
}

function SuggestionGroups({ onSelect }) {
  const { t } = useTranslation();
  return useAddressSuggestions().map(({ name, items }) => (
    <Section key={name} title={t(`address.group.${name}`)}>
      <SuggestionRows items={items} onSelect={onSelect} />
    </Section>
  ));
}

function SearchResults({ query, onSelect }) {
  const { t } = useTranslation();
  const { language } = useLanguage();
  const origin = useSearchOrigin();
  const items = useMemo(
    () => searchAddresses(query, { origin, language }).map(toSuggestion),
    [query, origin, language]
  );

  if (items.length > 0) return <SuggestionRows items={items} onSelect={onSelect} />;
  return (
    <StateMessage
      icon="search"
      title={t("address.noMatchTitle")}
      body={query.includes("://") ? t("address.linkWithoutPoint") : t("address.noMatchBody")}
    />
  );
}

export function AddressSearchScreen() {
  const { t } = useTranslation();
  const { target, isSavedAddress, selection } = useAddressTarget();
  const isBlocked = useIsOffline() && isSavedAddress;
  const position = useLocationStore(selectExactPosition);
  const [query, setQuery] = useState("");
  const [isIndexReady, setIsIndexReady] = useState(false);
  const deferredQuery = useDeferredValue(query).trim();

  useEffect(() => {
    prepareSearchIndex().then(() => setIsIndexReady(true));
  }, []);

  function renderChoices() {
    if (isBlocked || (isSavedAddress && selection.isPending)) return <PendingState />;
    if (deferredQuery === "") return <SuggestionGroups onSelect={selection.mutate} />;
    return isIndexReady ? (
      <SearchResults query={deferredQuery} onSelect={selection.mutate} />
    ) : (
      <Skeleton />
    );
  }

  return (
    <Screen
      header={
        <>
          <ScreenHeader title={t(`stop.${target}`)} />
          <TextField
            autoFocus
            isLabelHidden
            icon="search"
            label={t("address.search")}
            placeholder={t("address.searchPlaceholder")}
            autoCorrect={false}
            enterKeyHint="search"
            value={query}
            onChangeText={setQuery}
          />
          <ErrorBanner error={selection.error} />
        </>
      }
    >
      <View className="-mb-3">
        <ListRow
          icon="map"
          title={t("address.chooseOnMap")}
          onPress={() => router.navigate({ pathname: "/address/pin", params: { target } })}
        />
        {position && !isBlocked && deferredQuery === "" ? (
          <ListRow
            icon="locate-fixed"
            title={t("address.useCurrent")}
            trailing={null}
            onPress={() => selection.mutate(createStop(position))}
          />
        ) : null}
      </View>
      {renderChoices()}
    </Screen>
  );
}
