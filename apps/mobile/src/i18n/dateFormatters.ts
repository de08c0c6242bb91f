import { isPastQuarter, parseQuarter } from "@novosel/domain";
import type { TFunction } from "i18next";

export function createDateFormatters(locale: string, t: TFunction) {
  const timeFormat = new Intl.DateTimeFormat(locale, {
    hour: "2-digit",
    minute: "2-digit",
  });
  const dayFormat = new Intl.DateTimeFormat(locale, {
    day: "numeric",
    month: "short",
  });
  const dateFormat = new Intl.DateTimeFormat(locale, {
    day: "numeric",
    month: "short",
    year: "numeric",
  });
  const monthNameFormat = new Intl.DateTimeFormat(locale, {
    month: "long",
    timeZone: "UTC",
  });

  /** "09:41" */
  function formatTime(timestamp: string): string {
    return timeFormat.format(new Date(timestamp));
  }

  /** "11 Jan 2027" */
  function formatDate(timestamp: string): string {
    return dateFormat.format(new Date(timestamp));
  }

  /** "11 Jan, 09:41", with no line break inside the day. */
  function formatDateTime(timestamp: string): string {
    const day = dayFormat.format(new Date(timestamp)).replace(" ", "\u00a0");
    return `${day}, ${formatTime(timestamp)}`;
  }

  /** "2027-01" gives "January 2027". */
  function formatMonth(month: string): string {
    const name = monthNameFormat.format(new Date(`${month}-01T00:00:00Z`));
    return `${name.charAt(0).toUpperCase()}${name.slice(1)} ${month.slice(0, 4)}`;
  }

  /** "2027-Q2" gives "Q2 2027". */
  function formatQuarter(quarter: string): string {
    return t("format.quarter", { ...parseQuarter(quarter) });
  }

  /** Like formatQuarter, but a past quarter gives "Ready · Q3 2021". */
  function formatCompletion(quarter: string): string {
    return isPastQuarter(quarter)
      ? t("format.pastQuarter", { quarter: formatQuarter(quarter) })
      : formatQuarter(quarter);
  }

  return {
    formatTime,
    formatDate,
    formatDateTime,
    formatMonth,
    formatQuarter,
    formatCompletion,
  };
}
