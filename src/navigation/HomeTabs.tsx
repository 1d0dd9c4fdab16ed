import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useEffect } from "react";

import { useDependencies } from "../hooks/useDependencies";
import { CollectionItemsScreen } from "../screens/CollectionItemsScreen";
import { CollectionsScreen } from "../screens/CollectionsScreen";
import { FeedArticlesScreen } from "../screens/FeedArticlesScreen";
import { FeedsScreen } from "../screens/FeedsScreen";
import { LibraryScreen } from "../screens/LibraryScreen";
import { MoreScreen } from "../screens/MoreScreen";
import type {
  CollectionsParamList,
  FeedsParamList,
  RouteProps,
  TabParamList,
} from "../types/navigation";
import { STACK_OPTIONS } from "./stackOptions";
import { TabBar } from "./TabBar";

const Tabs = createBottomTabNavigator<TabParamList>();
const CollectionsStack = createNativeStackNavigator<CollectionsParamList>();
const FeedsStack = createNativeStackNavigator<FeedsParamList>();

export function HomeTabs({ navigation }: RouteProps<"Home">) {
  const { notifier } = useDependencies();
  // The only notification that the app sends is about a paused watcher.
  useEffect(
    () => notifier.subscribeToTaps(() => navigation.navigate("Watchers")),
    [notifier, navigation],
  );
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tabs.Screen name="Library" component={LibraryScreen} />
      <Tabs.Screen name="Collections" component={CollectionsTab} />
      <Tabs.Screen name="Feeds" component={FeedsTab} />
      <Tabs.Screen name="More" component={MoreScreen} />
    </Tabs.Navigator>
  );
}

function CollectionsTab() {
  return (
    <CollectionsStack.Navigator screenOptions={STACK_OPTIONS}>
      <CollectionsStack.Screen name="CollectionList" component={CollectionsScreen} />
      <CollectionsStack.Screen name="CollectionItems" component={CollectionItemsScreen} />
    </CollectionsStack.Navigator>
  );
}

function FeedsTab() {
  return (
    <FeedsStack.Navigator screenOptions={STACK_OPTIONS}>
      <FeedsStack.Screen name="FeedList" component={FeedsScreen} />
      <FeedsStack.Screen name="FeedArticles" component={FeedArticlesScreen} />
    </FeedsStack.Navigator>
  );
}
