import type { Profile } from "@isego/contract";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView } from "react-native";
import { useMentionCandidates } from "../../hooks/members/use-mention-candidates";
import { aboutMember } from "../../lib/describe";
import { MemberSummary } from "../member/member-summary";
import { Press } from "../ui/press";

interface Props {
  /** What has been typed after the @. */
  query: string;
  /** The people in this post's thread come first. */
  postId?: string;
  onPick(member: Profile): void;
}

export function MentionPicker({ query, postId, onPick }: Props): ReactNode {
  const { t } = useTranslation();
  const candidates = useMentionCandidates(query, postId);
  if (candidates.length === 0) return null;

  return (
    <ScrollView className="max-h-44 border-b border-line" keyboardShouldPersistTaps="always">
      {candidates.map((member) => (
        <Press
          key={member.id}
          aria-label={t("composer.mention", {
            name: member.displayName,
            about: aboutMember(member),
          })}
          onPress={() => onPick(member)}
          className="py-1.5"
        >
          <MemberSummary member={member} />
        </Press>
      ))}
    </ScrollView>
  );
}
