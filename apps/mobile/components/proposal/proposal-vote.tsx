import type { Proposal } from "@isego/contract";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useMe } from "../../hooks/account/use-me";
import { useVote } from "../../hooks/spaces/use-space-actions";
import { goTo } from "../../lib/navigation";
import { paths } from "../../lib/paths";
import { showToast } from "../../stores/overlay-store";
import { Button } from "../ui/button";
import { Card } from "../ui/card";
import { ChoiceGroup, ChoiceRow } from "../ui/choice-row";
import { Notice } from "../ui/notice";
import { Text } from "../ui/text";

function TallyBar({ votes, total }: { votes: number; total: number }): ReactNode {
  const { t } = useTranslation();
  const percent = total === 0 ? 0 : Math.round((votes / total) * 100);
  return (
    <>
      <View className="h-2 overflow-hidden rounded-full bg-line">
        <View className="h-2 rounded-full bg-accent" style={{ width: `${percent}%` }} />
      </View>
      <Text variant="caption" tone="ink-soft">
        {t("proposal.share", { count: votes, percent })}
      </Text>
    </>
  );
}

function Result({ options, tally }: { options: string[]; tally: number[] }): ReactNode {
  const { t } = useTranslation();
  const most = Math.max(...tally);
  const leaders = options.filter((_, index) => tally[index] === most);
  if (most === 0) return <Text variant="bodyStrong">{t("proposal.noVotes")}</Text>;
  return (
    <Text variant="bodyStrong">
      {t(leaders.length > 1 ? "proposal.tie" : "proposal.winner", { options: leaders.join(" · ") })}
    </Text>
  );
}

/** The options, with the tally as bars once the member may see it. */
export function ProposalVote({ proposal }: { proposal: Proposal }): ReactNode {
  const { t } = useTranslation();
  const isCitizen = useMe().tier === "citizen";
  const vote = useVote();
  const [picked, setPicked] = useState<number | null>(null);

  const { id, options, tally, myVote } = proposal;
  const isOpen = proposal.state === "open";
  const canVote = isOpen && isCitizen;
  const chosen = canVote ? (picked ?? myVote) : myVote;
  const total = tally?.reduce((sum, votes) => sum + votes, 0) ?? 0;

  return (
    <Card title={t(isOpen ? "proposal.options" : "proposal.result")}>
      {!isOpen && tally && <Result options={options} tally={tally} />}
      <ChoiceGroup label={t("proposal.options")}>
        {options.map((option, index) => (
          <ChoiceRow
            key={index}
            label={option}
            checked={index === chosen}
            disabled={!canVote}
            onPress={() => setPicked(index)}
          >
            {tally && <TallyBar votes={tally[index] ?? 0} total={total} />}
          </ChoiceRow>
        ))}
      </ChoiceGroup>
      {isOpen && (
        <Notice
          icon="info-outline"
          message={t(isCitizen ? "proposal.secret" : "proposal.citizensOnly")}
        />
      )}
      {isOpen && !isCitizen && (
        <Button label={t("upgrade.action")} onPress={() => goTo(paths.upgrade)} />
      )}
      {canVote && (
        <Button
          label={t(myVote === null ? "proposal.vote" : "proposal.changeVote")}
          busy={vote.isPending}
          disabled={chosen === myVote}
          onPress={() =>
            chosen !== null &&
            vote.mutate(
              { id, optionIndex: chosen },
              { onSuccess: () => showToast(t("proposal.counted")) },
            )
          }
        />
      )}
    </Card>
  );
}
