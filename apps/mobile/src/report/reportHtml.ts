import { SEVERITIES } from "@novosel/domain";
import type { i18n } from "i18next";
import Mustache from "mustache";
import type { InlineImage } from "../device/sharing";
import { getFormatters, joinDetails, NO_VALUE } from "../i18n/formatters";
import type { InspectionView, Progress } from "../offline/view/types";
import type { ReportImages } from "./reportImages";
import { PLAN_MAX_HEIGHT_MM, REPORT_STYLES } from "./reportStyles";
import { REPORT_PARTIALS, REPORT_TEMPLATE } from "./reportTemplate";

/** Mustache escapes every value that the template does not mark as raw. */
export function buildReportHtml(
  view: InspectionView,
  images: ReportImages,
  instance: i18n,
  createdAt: string,
): string {
  const { inspection } = view;
  const { unit } = inspection;
  const { t } = instance;

  const model = {
    language: instance.language,
    styles: REPORT_STYLES,
    appName: t("common.appName"),
    texts: t("report", { returnObjects: true }),
    isDraft: inspection.status !== "completed",
    unitTitle: getFormatters(instance).formatUnitTitle(unit),
    complexName: unit.complexName,
    address: unit.complexAddress,
    details: describeDetails(view, instance),
    total: countItems(view.progress),
    sections: describeSections(view),
    severities: SEVERITIES.map((severity) => ({
      severity,
      label: t(`report.severityTotals.${severity}`),
      count: view.remarks.filter((remark) => remark.severity === severity)
        .length,
    })).reverse(),
    hasPlan: unit.planUrl !== null,
    plan: images.plan && describePlan(view, images.plan),
    remarks: describeRemarks(view, images, instance),
    signers: [
      { role: t("report.details.inspector"), name: inspection.inspectorName },
      {
        role: t("report.details.responsible"),
        name: inspection.responsibleName,
      },
      { role: t("report.signatures.buyer"), name: null },
      { role: t("report.signatures.builder"), name: null },
    ],
    footer: t("report.footer", {
      createdAt: formatTimestamp(createdAt, instance),
      inspectionId: inspection.id,
    }),
  };
  return Mustache.render(REPORT_TEMPLATE, model, REPORT_PARTIALS);
}

function describeDetails({ inspection }: InspectionView, instance: i18n) {
  const { t } = instance;
  const { formatUnitKind, formatArea, formatUnitLocation } =
    getFormatters(instance);
  const { unit, startedAt, completedAt } = inspection;
  const details = [
    [
      "unit",
      joinDetails(
        formatUnitKind(unit),
        unit.areaM2 > 0 && formatArea(unit.areaM2),
      ),
    ],
    ["location", formatUnitLocation(unit) || NO_VALUE],
    [
      "startedAt",
      startedAt
        ? formatTimestamp(startedAt, instance)
        : t("report.details.notStarted"),
    ],
    [
      "completedAt",
      completedAt
        ? formatTimestamp(completedAt, instance)
        : t("report.details.notCompleted"),
    ],
    ["inspector", inspection.inspectorName],
    [
      "responsible",
      inspection.responsibleName ?? t("report.details.notChosen"),
    ],
  ] as const;
  return details.map(([key, value]) => ({
    label: t(`report.details.${key}`),
    value,
  }));
}

function countItems({
  itemCount,
  checkedCount,
  okCount,
  defectCount,
}: Progress) {
  return {
    itemCount,
    okCount,
    defectCount,
    uncheckedCount: itemCount - checkedCount,
  };
}

function describeSections(view: InspectionView) {
  return view.template.sections.map(({ id, title }) => {
    const progress = view.sectionProgressById[id];
    return {
      title,
      ...(progress && countItems(progress)),
      remarkNumbers: view.remarks
        .filter(({ itemId }) => view.itemsById[itemId]?.sectionId === id)
        .map(({ sequenceNumber }) => sequenceNumber)
        .join(", "),
    };
  });
}

/** The box takes the image's own proportions, so percentages of the box are relative coordinates. */
function describePlan({ remarks }: InspectionView, image: InlineImage) {
  return {
    dataUri: image.dataUri,
    maxWidthMm: Math.round((PLAN_MAX_HEIGHT_MM * image.width) / image.height),
    pins: remarks.flatMap(({ sequenceNumber, severity, planX, planY }) =>
      planX === null || planY === null
        ? []
        : {
            number: sequenceNumber,
            severity,
            leftPercent: (planX * 100).toFixed(2),
            topPercent: (planY * 100).toFixed(2),
          },
    ),
  };
}

function describeRemarks(
  view: InspectionView,
  images: ReportImages,
  instance: i18n,
) {
  const { t } = instance;
  return view.remarks.map((remark, index) => {
    const item = view.itemsById[remark.itemId];
    const section = view.template.sections.find(
      ({ id }) => id === item?.sectionId,
    );
    return {
      isFirst: index === 0,
      number: remark.sequenceNumber,
      severity: remark.severity,
      severityLabel: t(`common.severity.${remark.severity}`),
      itemTitle: joinDetails(section?.title, item?.text),
      text: remark.text,
      metadata: joinDetails(
        remark.authorName,
        formatTimestamp(remark.createdAt, instance),
        remark.planX !== null && t("report.remarks.pinned"),
      ),
      photos: remark.photos.map(({ id }) => ({
        dataUri: images.photosById.get(id)?.dataUri ?? null,
      })),
    };
  });
}

/** "11 Jan 2027, 09:41" */
function formatTimestamp(timestamp: string, instance: i18n): string {
  const { formatDate, formatTime } = getFormatters(instance);
  return `${formatDate(timestamp)}, ${formatTime(timestamp)}`;
}
