import type { Proposal } from "@isego/contract";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { MemberText } from "../../../components/item/member-text";
import { PendingBody } from "../../../components/layout/not-loaded";
import { Screen } from "../../../components/layout/screen";
import { ScrollBody } from "../../../components/layout/scroll-body";
import { ProposalTags } from "../../../components/proposal/proposal-card";
import { ProposalVote } from "../../../components/proposal/proposal-vote";
import { Card } from "../../../components/ui/card";
import { MenuRow } from "../../../components/ui/menu-row";
import { Notice } from "../../../components/ui/notice";
import { Text } from "../../../components/ui/text";
import { useFetched } from "../../../hooks/data/use-entity";
import { useRouteId } from "../../../hooks/use-route-id";
import { formatDate } from "../../../lib/format";
import { goTo } from "../../../lib/navigation";
import { paths } from "../../../lib/paths";
import { entities } from "../../../runtime/entities";

const TALLY_POLL_MS = 10_000;

function Origin({ proposal: { spaceId, author } }: { proposal: Proposal }): ReactNode {
  const { t } = useTranslation();
  const space = useFetched(entities.space, spaceId).data;
  return (
    <Card tight>
      <MenuRow
        icon="groups"
        label={space?.name ?? t("space.title")}
        leadsOn
        onPress={() => goTo(paths.space(spaceId))}
      />
      {author && (
        <MenuRow
          icon="person-outline"
          label={t("proposal.by", { name: author.displayName })}
          leadsOn
          onPress={() => goTo(paths.member(author.id))}
        />
      )}
    </Card>
  );
}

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
              icon="event"
              message={t(`proposal.deadline.${proposal.state}`, {
                date: formatDate(proposal.closesAt, "moment"),
              })}
            />
          </Card>
          <ProposalVote proposal={proposal} />
          <Origin proposal={proposal} />
        </ScrollBody>
      ) : (
        <PendingBody query={query} />
      )}
    </Screen>
  );
}
