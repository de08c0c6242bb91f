import { useCallback, useState } from "react";

export function useToggleSet(
  createInitialIds: () => Set<string> = () => new Set(),
) {
  const [ids, setIds] = useState<ReadonlySet<string>>(createInitialIds);

  const toggleId = useCallback(
    (id: string) =>
      setIds((previousIds) => {
        const nextIds = new Set(previousIds);
        if (!nextIds.delete(id)) nextIds.add(id);
        return nextIds;
      }),
    [],
  );

  return [ids, toggleId] as const;
}
