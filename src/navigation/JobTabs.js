import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Icon } from "../components/index.js";
import { AppliancesScreen } from "../screens/assets/AppliancesScreen.js";
import { BuildingScreen } from "../screens/BuildingScreen.js";
import { ChecksScreen } from "../screens/checks/ChecksScreen.js";
import { ReviewScreen } from "../screens/review/ReviewScreen.js";
import { usePalette } from "../utils/usePalette.js";

const Tabs = createBottomTabNavigator();
const TAB_BAR_HEIGHT = 56;

const TABS = [
  { name: "Building", title: "Building", icon: "home", component: BuildingScreen },
  { name: "Appliances", title: "Appliances", icon: "flash", component: AppliancesScreen },
  { name: "Checks", title: "Checks", icon: "calculator", component: ChecksScreen },
  { name: "Review", title: "Review & Handoff", icon: "cloud-upload", component: ReviewScreen },
];

export function JobTabs({ route }) {
  const { bottom } = useSafeAreaInsets();
  const palette = usePalette();
  const screenOptions = {
    headerShown: false,
    tabBarInactiveTintColor: palette.muted,
    tabBarStyle: { height: TAB_BAR_HEIGHT + bottom },
  };
  return (
    <Tabs.Navigator backBehavior="none" screenOptions={screenOptions}>
      {TABS.map(({ name, title, icon, component }) => (
        <Tabs.Screen
          key={name}
          name={name}
          component={component}
          initialParams={{ jobId: route.params.jobId }}
          options={{
            title,
            tabBarAccessibilityLabel: title,
            tabBarItemStyle: name === "Review" ? { flex: 1.25 } : undefined,
            tabBarIcon: ({ focused }) => (
              <Icon name={focused ? icon : `${icon}-outline`} size={24} color={focused ? "primary-text" : "muted"} />
            ),
          }}
        />
      ))}
    </Tabs.Navigator>
  );
}
