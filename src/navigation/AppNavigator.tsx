import { createNativeStackNavigator } from "@react-navigation/native-stack";

import { AddFeedScreen } from "../screens/AddFeedScreen";
import { BrowserScreen } from "../screens/BrowserScreen";
import { EditItemScreen } from "../screens/EditItemScreen";
import { FeedReaderScreen } from "../screens/FeedReaderScreen";
import { ImageViewerScreen } from "../screens/ImageViewerScreen";
import { ItemDetailScreen } from "../screens/ItemDetailScreen";
import { ReaderScreen } from "../screens/ReaderScreen";
import { RestoreScreen } from "../screens/RestoreScreen";
import { SearchScreen } from "../screens/SearchScreen";
import { SettingsScreen } from "../screens/SettingsScreen";
import { TagItemsScreen } from "../screens/TagItemsScreen";
import { TagsScreen } from "../screens/TagsScreen";
import { WatchersScreen } from "../screens/WatchersScreen";
import type { StackParamList } from "../types/navigation";
import { HomeTabs } from "./HomeTabs";
import { STACK_OPTIONS } from "./stackOptions";

const Stack = createNativeStackNavigator<StackParamList>();

/** With inline requires, `getComponent` defers a screen's modules until it is first opened. */
export function AppNavigator() {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="Home" component={HomeTabs} />
      <Stack.Screen
        name="Search"
        getComponent={() => SearchScreen}
        options={{ animation: "fade" }}
      />
      <Stack.Screen name="ItemDetail" getComponent={() => ItemDetailScreen} />
      <Stack.Screen name="EditItem" getComponent={() => EditItemScreen} />
      <Stack.Screen
        name="ImageViewer"
        getComponent={() => ImageViewerScreen}
        options={{ animation: "fade" }}
      />
      <Stack.Screen name="Reader" getComponent={() => ReaderScreen} />
      <Stack.Screen name="Browser" getComponent={() => BrowserScreen} />
      <Stack.Screen name="AddFeed" getComponent={() => AddFeedScreen} />
      <Stack.Screen name="FeedReader" getComponent={() => FeedReaderScreen} />
      <Stack.Screen name="Tags" getComponent={() => TagsScreen} />
      <Stack.Screen name="TagItems" getComponent={() => TagItemsScreen} />
      <Stack.Screen name="Watchers" getComponent={() => WatchersScreen} />
      <Stack.Screen name="Settings" getComponent={() => SettingsScreen} />
      <Stack.Screen name="Restore" getComponent={() => RestoreScreen} />
    </Stack.Navigator>
  );
}
