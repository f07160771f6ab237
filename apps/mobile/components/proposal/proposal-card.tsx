import type { Proposal } from "@isego/contract";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useCached } from "../../hooks/data/use-entity";
import { nameOf } from "../../lib/describe";
import { goTo } from "../../lib/navigation";
import { paths } from "../../lib/paths";
import { entities } from "../../runtime/entities";
import { Card } from "../ui/card";
import { Tag } from "../ui/tag";
import { Text } from "../ui/text";
import { Countdown } from "../ui/time";

export function ProposalTags({ proposal }: { proposal: Proposal }): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="flex-row flex-wrap gap-1.5">
      {proposal.state === "open" ? (
        <Countdown deadline={proposal.closesAt} />
      ) : (
        <Tag icon="lock" tone="ink-soft" label={t("proposal.closed")} />
      )}
      {proposal.myVote !== null && <Tag icon="check" tone="good" label={t("proposal.voted")} />}
    </View>
  );
}

function ProposalCard({ id }: { id: string }): ReactNode {
  const { t } = useTranslation();
  const proposal = useCached(entities.proposal, id);
  if (!proposal) return null;
  return (
    <Card onPress={() => goTo(paths.proposal(id))}>
      <ProposalTags proposal={proposal} />
      <View>
        <Text variant="leadStrong">{proposal.title}</Text>
        <Text variant="caption" tone="ink-faint">
          {t("proposal.by", { name: nameOf(proposal.author) })}
        </Text>
      </View>
    </Card>
  );
}

export const renderProposal = ({ item }: { item: string }): ReactElement => (
  <ProposalCard id={item} />
);
