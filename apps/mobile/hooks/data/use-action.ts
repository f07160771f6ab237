import { useMutation } from "@tanstack/react-query";

/** Runs any piece of work so that its failure is reported like that of every other. */
export function useAction(work: () => Promise<unknown> | void): {
  run(onSuccess?: () => void): void;
  isRunning: boolean;
} {
  const { mutate, isPending } = useMutation({ mutationFn: async () => work() });
  return { run: (onSuccess) => mutate(undefined, { onSuccess }), isRunning: isPending };
}
