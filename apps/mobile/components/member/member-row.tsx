import type { Profile } from "@isego/contract";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { useCached } from "../../hooks/data/use-entity";
import { goTo } from "../../lib/navigation";
import { paths } from "../../lib/paths";
import { entities } from "../../runtime/entities";
import { ActionRow } from "../ui/action-row";
import { Card } from "../ui/card";
import { Press } from "../ui/press";
import { FollowButton } from "./follow-button";
import { MemberSummary } from "./member-summary";

interface Props {
  id: string;
  /** The button at its end. Follow, unless told otherwise. */
  action?(member: Profile): ReactNode;
}

export function MemberRow({ id, action }: Props): ReactNode {
  const member = useCached(entities.profile, id);
  if (!member) return null;
  return (
    <View className="py-1.5">
      <ActionRow action={action ? action(member) : <FollowButton member={member} />}>
        <Press onPress={() => goTo(paths.member(id))}>
          <MemberSummary member={member} />
        </Press>
      </ActionRow>
    </View>
  );
}

export const renderMember = ({ item }: { item: string }): ReactElement => (
  <Card tight>
    <MemberRow id={item} />
  </Card>
);
