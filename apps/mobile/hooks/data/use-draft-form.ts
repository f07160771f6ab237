import { zodResolver } from "@hookform/resolvers/zod";
import { randomUUID } from "expo-crypto";
import { t } from "i18next";
import { useEffect, useState } from "react";
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from "react-hook-form";
import type { z } from "zod";
import { isSame } from "../../lib/is-same";
import { useRuntime } from "../../providers/runtime-provider";
import { showToast } from "../../stores/overlay-store";
import { useIsMounted } from "../use-is-mounted";

export type DraftStatus = "none" | "saved" | "failed";

interface DraftForm<Values extends FieldValues, Checked> {
  form: UseFormReturn<Values, unknown, Checked>;
  status: DraftStatus;
  /**
   * Returns a press handler that validates and sends the form. Only success discards the draft.
   * A retry returns the row that the first request created, so `matchesValues` compares the two.
   */
  submit<Result>(
    sendValues: (values: Checked, idempotencyKey: string) => Promise<Result>,
    onSent: (result: Result) => void,
    matchesValues?: (result: Result, values: Checked) => boolean,
  ): () => void;
  /** Empties the form and forgets the draft. */
  discard(): void;
}

interface Options<Values extends FieldValues, Checked> {
  /** Tells this draft from the member's others. */
  name: string;
  schema: z.ZodType<Checked, Values>;
  blank: Values;
  /** Whether there is anything to keep. By default, any difference from `blank`. */
  isWorthKeeping?(values: Values): boolean;
}

/** A form that saves itself on the phone as it is typed, so that leaving it loses nothing. */
export function useDraftForm<Values extends FieldValues, Checked>(
  options: Options<Values, Checked>,
): DraftForm<Values, Checked> {
  const { drafts } = useRuntime();
  const isMounted = useIsMounted();
  const [{ name, schema, blank, isWorthKeeping }] = useState(options);
  const [status, setStatus] = useState<DraftStatus>(drafts.read(name) ? "saved" : "none");
  const form = useForm<Values, unknown, Checked>({
    resolver: zodResolver(schema),
    defaultValues: { ...blank, ...drafts.read<Values>(name)?.values } as DefaultValues<Values>,
  });

  useEffect(() => {
    function keep({ values }: { values: Values }): void {
      const worth = isWorthKeeping?.(values) ?? !isSame(values, blank);
      (worth ? drafts.write(name, values) : drafts.discard(name)).then(
        () => setStatus(worth ? "saved" : "none"),
        () => setStatus("failed"),
      );
    }
    return form.subscribe({ formState: { values: true }, callback: keep });
  }, [form, drafts, name, blank, isWorthKeeping]);

  useEffect(
    () => drafts.onClear((cleared) => cleared === name && form.reset(blank)),
    [form, drafts, name, blank],
  );

  return {
    form,
    status,
    discard: () => drafts.clear(name),
    submit: (sendValues, onSent, matchesValues) => () =>
      void form.handleSubmit(async (values) => {
        const sentDraft = drafts.read(name);
        const [outcome] = await Promise.allSettled([
          sendValues(values, sentDraft?.idempotencyKey ?? randomUUID()),
        ]);
        // The mutation has already reported the error.
        if (outcome.status === "rejected") return;

        const isStoredAsSent = matchesValues?.(outcome.value, values) ?? true;
        const currentDraft = drafts.read(name);
        if (isStoredAsSent && isSame(currentDraft, sentDraft)) drafts.clear(name);
        // Unsent changes stay, under a new idempotency key.
        else if (currentDraft) void drafts.write(name, currentDraft.values, randomUUID());

        if (!isStoredAsSent) showToast(t("draft.sentEarlier"));
        else if (isMounted()) onSent(outcome.value);
        else showToast(t("draft.sent"));
      })(),
  };
}
