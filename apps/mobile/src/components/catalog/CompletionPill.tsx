import { isPastQuarter } from "@novosel/domain";
import { memo } from "react";
import { useFormatters } from "../../hooks/useFormatters";
import { Pill } from "../ui";

/** The longer text of a past quarter leaves no room for the icon in a row. */
export const CompletionPill = memo(function CompletionPill({
  quarter,
}: {
  quarter: string;
}) {
  const { formatCompletion } = useFormatters();
  return (
    <Pill
      icon={isPastQuarter(quarter) ? undefined : "key-outline"}
      label={formatCompletion(quarter)}
    />
  );
});
