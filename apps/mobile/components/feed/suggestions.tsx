import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useSuggestions } from "../../hooks/members/use-suggestions";
import { MemberRow } from "../member/member-row";
import { SpaceRow } from "../space/space-row";
import { Card } from "../ui/card";

/** Members to follow and Spaces to join, each one tap away. */
export function Suggestions({ most }: { most: number }): ReactNode {
  const { t } = useTranslation();
  const { memberIds = [], spaceIds = [] } = useSuggestions().data ?? {};
  return (
    <>
      {memberIds.length > 0 && (
        <Card tight title={t("feed.recentlyActive")}>
          {memberIds.slice(0, most).map((id) => (
            <MemberRow key={id} id={id} />
          ))}
        </Card>
      )}
      {spaceIds.length > 0 && (
        <Card tight title={t("tabs.spaces")}>
          {spaceIds.slice(0, most).map((id) => (
            <SpaceRow key={id} id={id} />
          ))}
        </Card>
      )}
    </>
  );
}
