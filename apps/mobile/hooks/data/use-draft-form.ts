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
   * Gives a button's action: check the form and send it. Only success discards the draft. A retry
   * is answered with what the first try made, so `holds` tells whether that has these values.
   */
  submit<Result>(
    send: (values: Checked, idempotencyKey: string) => Promise<Result>,
    onSent: (result: Result) => void,
    holds?: (result: Result, values: Checked) => boolean,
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
    submit: (send, onSent, holds) => () =>
      void form.handleSubmit(async (values) => {
        const sent = drafts.read(name);
        const [outcome] = await Promise.allSettled([
          send(values, sent?.idempotencyKey ?? randomUUID()),
        ]);
        // The mutation has already told the member why.
        if (outcome.status === "rejected") return;

        const isHeld = holds?.(outcome.value, values) ?? true;
        const latest = drafts.read(name);
        if (isHeld && isSame(latest, sent)) drafts.clear(name);
        // Words that were not sent stay, as a new draft.
        else if (latest) void drafts.write(name, latest.values, randomUUID());

        if (!isHeld) showToast(t("draft.sentEarlier"));
        else if (isMounted()) onSent(outcome.value);
      })(),
  };
}
