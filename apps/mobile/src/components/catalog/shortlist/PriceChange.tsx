import { StatusLabel } from "../../ui";

interface PriceChangeProps {
  /** The current price less the earlier one. */
  difference: number;
  label: string;
}

export function PriceChange({ difference, label }: PriceChangeProps) {
  return difference < 0 ? (
    <StatusLabel isSmall label={label} icon="trending-down" color="success" />
  ) : (
    <StatusLabel isSmall label={label} icon="trending-up" color="warning" />
  );
}
