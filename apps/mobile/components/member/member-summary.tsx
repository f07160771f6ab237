import type { Profile } from "@isego/contract";
import type { ReactNode } from "react";
import { View } from "react-native";
import { aboutMember } from "../../lib/describe";
import { Avatar } from "../ui/avatar";
import { Text } from "../ui/text";
import { MemberName } from "./member-name";

export function MemberSummary({ member }: { member: Profile }): ReactNode {
  return (
    <View className="flex-row items-center gap-3">
      <Avatar member={member} />
      <View className="flex-1">
        <MemberName member={member} />
        <Text variant="caption" tone="ink-faint" numberOfLines={1}>
          {aboutMember(member)}
        </Text>
      </View>
    </View>
  );
}
