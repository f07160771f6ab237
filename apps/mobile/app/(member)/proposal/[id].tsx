import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { MemberText } from "../../../components/item/member-text";
import { PendingBody } from "../../../components/layout/not-loaded";
import { Screen } from "../../../components/layout/screen";
import { ScrollBody } from "../../../components/layout/scroll-body";
import { ProposalTags } from "../../../components/proposal/proposal-card";
import { ProposalVote } from "../../../components/proposal/proposal-vote";
import { Card } from "../../../components/ui/card";
import { Notice } from "../../../components/ui/notice";
import { Text } from "../../../components/ui/text";
import { useFetched } from "../../../hooks/data/use-entity";
import { useRouteId } from "../../../hooks/use-route-id";
import { nameOf } from "../../../lib/describe";
import { formatDate } from "../../../lib/format";
import { entities } from "../../../runtime/entities";

const TALLY_POLL_MS = 10_000;

export default function ProposalScreen(): ReactNode {
  const { t } = useTranslation();
  const query = useFetched(entities.proposal, useRouteId(), {
    refetchInterval: ({ state }) => state.data?.state === "open" && TALLY_POLL_MS,
  });
  const proposal = query.data;

  return (
    <Screen title={t("proposal.title")}>
      {proposal ? (
        <ScrollBody>
          <Card>
            <ProposalTags proposal={proposal} />
            <Text role="heading" variant="heading">
              {proposal.title}
            </Text>
            {proposal.body !== "" && <MemberText text={proposal.body} tone="ink-soft" />}
            <Notice
              icon="person-outline"
              message={t("proposal.by", { name: nameOf(proposal.author) })}
            />
            <Notice
              icon="event"
              message={t(`proposal.deadline.${proposal.state}`, {
                date: formatDate(proposal.closesAt, "moment"),
              })}
            />
          </Card>
          <ProposalVote proposal={proposal} />
        </ScrollBody>
      ) : (
        <PendingBody query={query} />
      )}
    </Screen>
  );
}
