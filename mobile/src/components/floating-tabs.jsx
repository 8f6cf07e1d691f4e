import { BlurView } from "expo-blur";
import { Tabs } from "expo-router/js-tabs";
import { StyleSheet, View } from "react-native";

import { CountBadge } from "@/components/count-badge";
import { Icon } from "@/components/icon";
import { Text } from "@/components/text";
import { Touchable } from "@/components/touchable";
import { shadows, sizes } from "@/design/tokens";
import { usePageInsets } from "@/design/use-page-insets";

function TabItem({ tab, isSelected, onPress }) {
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      onPress={onPress}
      className={`flex-1 items-center justify-center rounded-banner border ${isSelected ? "border-cyan/20 bg-cyan/15" : "border-transparent"}`}
    >
      <View>
        <Icon name={tab.icon} color={isSelected ? "cyan" : "tertiary"} />
        <CountBadge count={tab.badgeCount} className="absolute -end-4 -top-1" />
      </View>
      <Text variant="smallLabel" tone={isSelected ? "primary" : "tertiary"} numberOfLines={1}>
        {tab.label}
      </Text>
    </Touchable>
  );
}

function TabBar({ tabs, state, navigation }) {
  const { bottom, gutter } = usePageInsets();
  return (
    <View
      className="absolute overflow-hidden rounded-card border border-border"
      style={{
        bottom,
        start: gutter,
        end: gutter,
        height: sizes.tabBar,
        boxShadow: shadows.floating
      }}
    >
      <BlurView tint="dark" intensity={40} style={StyleSheet.absoluteFill} />
      <View role="tablist" className="flex-1 flex-row gap-1 bg-sheet/90 p-1.5">
        {tabs.map((tab) => (
          <TabItem
            key={tab.name}
            tab={tab}
            isSelected={state.routes[state.index].name === tab.name}
            onPress={() => navigation.navigate(tab.name)}
          />
        ))}
      </View>
    </View>
  );
}

/** A tab navigator. Each of `tabs` is `{name, icon, label, badgeCount}`, named after its route. */
export function FloatingTabs({ tabs }) {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar tabs={tabs} {...props} />}
    >
      {tabs.map((tab) => (
        <Tabs.Screen key={tab.name} name={tab.name} />
      ))}
    </Tabs>
  );
}
