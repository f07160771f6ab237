import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import { useScrollToTop } from "expo-router";
import { useRef, useState, type ReactElement, type ReactNode, type RefObject } from "react";
import { Keyboard, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import type { Paged } from "../../hooks/data/use-paged";
import { usePull } from "../../hooks/data/use-pull";
import { useOnReturn } from "../../hooks/use-on-return";
import { ListEnd } from "./list-end";
import { NotLoaded } from "./not-loaded";

export type ListItem = string | { id: string } | { createdAt: string };

interface Props<Item> extends Pick<
  FlashListProps<Item>,
  "renderItem" | "getItemType" | "initialScrollIndex" | "onLoad"
> {
  list: Paged<Item>;
  header?: ReactNode;
  empty: ReactElement | null;
  endLine?: string;
  /** No gap between rows. */
  joined?: boolean;
  /** Called on scroll with the first visible item, or with null at the top of the list. */
  onAnchorChange?(item: Item | null): void;
  listRef?: RefObject<FlashListRef<Item> | null>;
}

const SIDE_GAP = 16;
const TOP_SLACK = 8;

function keyOf(item: ListItem): string {
  if (typeof item === "string") return item;
  return "id" in item ? item.id : item.createdAt;
}

function RowGap(): ReactNode {
  return <View className="h-3" />;
}

/** Every list in the app: pages, pull to refresh, and the loading, empty and failed states. */
export function PagedList<Item extends ListItem>({
  list,
  header,
  empty,
  endLine,
  joined,
  onAnchorChange,
  listRef,
  ...props
}: Props<Item>): ReactNode {
  const ownRef = useRef<FlashListRef<Item>>(null);
  const ref = listRef ?? ownRef;
  const { bottom } = useSafeAreaInsets();
  const [atTop, setAtTop] = useState(!props.initialScrollIndex);
  const pull = usePull(list);
  useScrollToTop(ref);
  useOnReturn(() => list.refetchIfCheap?.());

  return (
    <FlashList
      {...props}
      {...pull}
      ref={ref}
      data={list.items}
      keyExtractor={keyOf}
      ListHeaderComponent={header ? <View className="gap-3 pb-3">{header}</View> : null}
      ListEmptyComponent={list.items ? empty : <NotLoaded query={list} />}
      ListFooterComponent={<ListEnd list={list} endLine={endLine} />}
      ItemSeparatorComponent={joined ? null : RowGap}
      contentContainerStyle={{ paddingHorizontal: SIDE_GAP, paddingBottom: bottom + SIDE_GAP }}
      // What arrives above a reader who has scrolled must not move them. At the top it must show.
      maintainVisibleContentPosition={{ disabled: atTop }}
      onScroll={({ nativeEvent }) => {
        const isAtTop = nativeEvent.contentOffset.y < TOP_SLACK;
        setAtTop(isAtTop);
        onAnchorChange?.(
          isAtTop ? null : (list.items?.[ref.current?.getFirstVisibleIndex() ?? 0] ?? null),
        );
      }}
      onEndReached={list.loadMore}
      onEndReachedThreshold={2}

      onScrollBeginDrag={Keyboard.dismiss}
      keyboardShouldPersistTaps="handled"
    />
  );
}
