import { memo, type PropsWithChildren, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useAppNavigation } from "../../hooks/useAppNavigation";
import { useSetting } from "../../hooks/useSetting";
import { formatCount } from "../../services/format";
import { SPACE, TOUCH_TARGET } from "../../theme/tokens";
import type { FeedGroup, FeedScope, Subscription } from "../../types/feeds";
import { Column, Row } from "../Flex";
import { Icon } from "../Icon";
import { IconButton } from "../IconButton";
import { Touchable } from "../Touchable";
import { Typography } from "../Typography";
import { FeedErrorNotice } from "./FeedErrorNotice";
import { FEED_ICON_SIZE, FeedIcon } from "./FeedIcon";
import { FeedMenuButton } from "./FeedMenuButton";
import { GroupMenuButton } from "./GroupMenuButton";

export function AllArticlesRow({ unreadCount }: { unreadCount: number }) {
  const icon = (
    <View style={styles.icon}>
      <Icon name="newspaper-outline" color="primary" />
    </View>
  );
  return (
    <Row style={styles.row}>
      <ScopeLink scope={{}} title="All Articles" unreadCount={unreadCount} icon={icon}>
        <View style={styles.chevron}>
          <Icon name="chevron-forward" size={18} />
        </View>
      </ScopeLink>
    </Row>
  );
}

export const FeedGroupRow = memo(function FeedGroupRow({ group }: { group: FeedGroup }) {
  const { name, unreadCount, feeds } = group;
  const [collapsedNames, setCollapsedNames] = useSetting("collapsedFeedGroups");
  const isCollapsed = collapsedNames.includes(name);
  const otherNames = collapsedNames.filter((otherName) => otherName !== name);
  const failedCount = isCollapsed ? feeds.filter((feed) => feed.status === "error").length : 0;
  return (
    <Row style={styles.row}>
      <View style={styles.disclosure}>
        <IconButton
          icon={isCollapsed ? "chevron-forward" : "chevron-down"}
          label={`${isCollapsed ? "Expand" : "Collapse"} ${name}`}
          onPress={() => setCollapsedNames(isCollapsed ? otherNames : [...otherNames, name])}
        />
      </View>
      <ScopeLink
        scope={{ groupName: name }}
        title={name}
        unreadCount={unreadCount}
        warning={failedCount > 0 ? `Couldn't refresh ${formatCount(failedCount, "feed")}` : ""}
      />
      <GroupMenuButton group={group} />
    </Row>
  );
});

export const SubscriptionRow = memo(function SubscriptionRow({ feed }: { feed: Subscription }) {
  const { id: feedId, title, unreadCount, lastError } = feed;
  return (
    <>
      <Row style={styles.row}>
        <ScopeLink
          scope={{ feedId }}
          title={title}
          unreadCount={unreadCount}
          icon={<FeedIcon feed={feed} />}
        />
        <FeedMenuButton feed={feed} />
      </Row>
      {lastError ? (
        <View style={styles.error}>
          <FeedErrorNotice key={feedId} feedId={feedId} message={lastError} />
        </View>
      ) : null}
    </>
  );
});

type ScopeLinkProps = PropsWithChildren<{
  scope: FeedScope;
  title: string;
  unreadCount: number;
  icon?: ReactNode;
  warning?: string;
}>;

/** Opens the articles of `scope`: the unread ones, or all when none is unread. */
function ScopeLink({ scope, title, unreadCount, icon, warning, children }: ScopeLinkProps) {
  const navigation = useAppNavigation();
  const initialFilter = unreadCount > 0 ? "unread" : "all";
  return (
    <Touchable
      aria-label={[title, `${unreadCount} unread`, warning].filter(Boolean).join(", ")}
      onPress={() => navigation.navigate("FeedArticles", { ...scope, initialFilter })}
      pressedScale={1}
      style={[styles.link, Boolean(icon) && styles.linkWithIcon]}
    >
      {icon}
      <Column isFlexible>
        <Typography variant={scope.feedId ? "body" : "action"} numberOfLines={2}>
          {title}
        </Typography>
        {warning ? (
          <Typography variant="caption" color="danger">
            {warning}
          </Typography>
        ) : null}
      </Column>
      <Row>
        <Typography variant="label" color="primary">
          {unreadCount > 0 ? unreadCount.toLocaleString("en-US") : ""}
        </Typography>
        {children}
      </Row>
    </Touchable>
  );
}

// Centers the disclosure button on the icons of the rows below it.
const DISCLOSURE_OVERHANG = (TOUCH_TARGET - FEED_ICON_SIZE) / 2;

const styles = StyleSheet.create({
  row: { paddingRight: SPACE.xs },
  link: {
    flex: 1,
    minHeight: 54,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.md,
    paddingVertical: SPACE.sm,
  },
  linkWithIcon: { paddingLeft: SPACE.md },
  icon: { width: FEED_ICON_SIZE, alignItems: "center" },
  chevron: { width: TOUCH_TARGET, alignItems: "center" },
  disclosure: { paddingHorizontal: SPACE.md - DISCLOSURE_OVERHANG },
  error: { paddingHorizontal: SPACE.md, paddingBottom: SPACE.md },
});
