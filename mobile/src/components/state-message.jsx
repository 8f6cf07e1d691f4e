import { View } from "react-native";

import { IconDisc } from "@/components/icon-disc";
import { ServiceArt } from "@/components/service-art";
import { Text } from "@/components/text";

/** An illustrated empty, error or permission state. `children` are its actions. */
export function StateMessage({ icon, tone, service = "tow", title, body, children }) {
  return (
    <View className="grow items-center justify-center gap-2 px-2 py-4">
      <View className="mb-2 h-36 w-44 items-center justify-center">
        <View className="absolute h-36 w-36 rounded-full border border-border bg-blue/10" />
        <ServiceArt service={service} width={124} />
        <View className="absolute end-2 top-0 rounded-full border border-border bg-sheet">
          <IconDisc icon={icon} tone={tone} size={44} />
        </View>
      </View>
      <Text role="heading" variant="heading" isCentered>
        {title}
      </Text>
      <Text tone="secondary" isCentered className="max-w-80">
        {body}
      </Text>
      {children ? <View className="mt-3 w-full max-w-72 gap-2">{children}</View> : null}
    </View>
  );
}
