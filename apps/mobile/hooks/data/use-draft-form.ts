import { zodResolver } from "@hookform/resolvers/zod";
import { randomUUID } from "expo-crypto";
import { useEffect, useState } from "react";
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from "react-hook-form";
import type { z } from "zod";
import { useRuntime } from "../../providers/runtime-provider";
import { useIsMounted } from "../use-is-mounted";

export type DraftStatus = "none" | "saved" | "failed";

export interface DraftForm<Values extends FieldValues, Checked> {
  form: UseFormReturn<Values, unknown, Checked>;
  status: DraftStatus;
  /** Gives a button's action: check the form and send it. Only success discards the draft. */
  submit<Result>(
    send: (values: Checked, idempotencyKey: string) => Promise<Result>,
    onSent: (result: Result) => void,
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
  const [{ name, schema, blank, isWorthKeeping }] = useState(options);
  const [found] = useState(() => drafts.read<Values>(name));
  const [idempotencyKey, setKey] = useState(() => found?.idempotencyKey ?? randomUUID());
  const [status, setStatus] = useState<DraftStatus>(found ? "saved" : "none");
  const form = useForm<Values, unknown, Checked>({
    resolver: zodResolver(schema),
    defaultValues: { ...blank, ...found?.values } as DefaultValues<Values>,
  });

  useEffect(() => {
    function keep(values: Values): void {
      const worth = isWorthKeeping?.(values) ?? JSON.stringify(values) !== JSON.stringify(blank);
      // The form goes on changing this object.
      const saving = worth
        ? drafts.write(name, { idempotencyKey, values: structuredClone(values) })
        : drafts.discard(name);
      saving.then(
        () => setStatus(worth ? "saved" : "none"),
        () => setStatus("failed"),
      );
    }
    keep(form.getValues());
    return form.subscribe({ formState: { values: true }, callback: ({ values }) => keep(values) });
  }, [form, drafts, name, blank, isWorthKeeping, idempotencyKey]);

  const isMounted = useIsMounted();

  function discard(): void {
    form.reset(blank);
    // Also when the screen was left while its form was being sent.
    void drafts.discard(name);
    setKey(randomUUID());
  }

  return {
    form,
    status,
    discard,
    submit: (send, onSent) => () =>
      void form.handleSubmit((values) =>
        send(values, idempotencyKey).then(
          (result) => {
            discard();
            if (isMounted()) onSent(result);
          },
          // The mutation has already told the member why.
          () => undefined,
        ),
      )(),
  };
}
