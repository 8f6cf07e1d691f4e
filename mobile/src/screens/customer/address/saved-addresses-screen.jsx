import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { deleteSavedAddress } from "@/api/saved-addresses";
import { Card } from "@/components/card";
import { ConfirmationSheet } from "@/components/confirmation-sheet";
import { Icon } from "@/components/icon";
import { IconButton } from "@/components/icon-button";
import { ListRow } from "@/components/list-row";
import { PendingState } from "@/components/pending-state";
import { Screen } from "@/components/screen";
import { ScreenHeader } from "@/components/screen-header";
import { Text } from "@/components/text";
import { useSavedAddresses } from "@/realtime/customer-queries";
import { openAddressSearch, SAVED_ADDRESS_ICONS } from "@/screens/customer/address/address-target";
import { localizeAddress } from "@/screens/job/job-stops";
import { useProfile } from "@/state/session-store";

function RemoveAddressButton({ addressId, address }) {
  const { t } = useTranslation();
  const userId = useProfile().id;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const removal = useMutation({ mutationFn: () => deleteSavedAddress(userId, addressId) });
  const label = t("address.remove", { name: t(`stop.${addressId}`) });
  return (
    <>
      <IconButton icon="trash" color="danger" label={label} onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && (
        <ConfirmationSheet
          title={t("address.removeTitle")}
          body={address}
          confirm={{ label, isBusy: removal.isPending, onPress: removal.mutate }}
          error={removal.error}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

function SavedAddressCard({ addressId, savedAddress }) {
  const { t } = useTranslation();
  const address = savedAddress && localizeAddress(savedAddress);
  return (
    <Card padding="rows" className="flex-row items-center gap-2">
      <ListRow
        icon={SAVED_ADDRESS_ICONS[addressId]}
        title={t(`stop.${addressId}`)}
        subtitle={address ?? t("address.add")}
        trailing={address ? null : <Icon name="plus" color="cyan" />}
        onPress={() => openAddressSearch(addressId)}
      />
      {address ? <RemoveAddressButton addressId={addressId} address={address} /> : null}
    </Card>
  );
}

export function SavedAddressesScreen() {
  const { t } = useTranslation();
  const { data: savedAddresses, error, retry } = useSavedAddresses();
  return (
    <Screen header={<ScreenHeader title={t("address.savedTitle")} />}>
      <Text tone="secondary">{t("address.savedBody")}</Text>
      {savedAddresses ? (
        Object.keys(SAVED_ADDRESS_ICONS).map((addressId) => (
          <SavedAddressCard
            key={addressId}
            addressId={addressId}
            savedAddress={savedAddresses.find(({ id }) => id === addressId)}
          />
        ))
      ) : (
        <PendingState error={error} onRetry={retry} />
      )}
    </Screen>
  );
}
