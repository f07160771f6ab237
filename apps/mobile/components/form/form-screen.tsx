import type { ReactNode } from "react";
import { View } from "react-native";
import type { DraftStatus } from "../../hooks/data/use-draft-form";
import { CloseButton, Screen } from "../layout/screen";
import { ScrollBody } from "../layout/scroll-body";
import { Button } from "../ui/button";
import { Card } from "../ui/card";
import { DiscardDraftButton } from "./discard-draft-button";
import { DraftNote } from "./draft-note";

interface Props {
  title: string;
  action: string;
  draft: { status: DraftStatus; discard(): void };
  busy: boolean;
  onSubmit(): void;
  children: ReactNode;
}

export function FormScreen({ title, action, draft, busy, onSubmit, children }: Props): ReactNode {
  return (
    <Screen title={title} start={<CloseButton />} end={<DiscardDraftButton draft={draft} />}>
      <ScrollBody>
        <Card>{children}</Card>
        <Button label={action} busy={busy} onPress={onSubmit} />
        <View className="items-center">
          <DraftNote status={draft.status} />
        </View>
      </ScrollBody>
    </Screen>
  );
}
