import { SEVERITIES } from "@novosel/domain";
import { colors, severityColors, tones } from "../theme/colors";

export const PLAN_MAX_HEIGHT_MM = 155;

const SEVERITY_STYLES = SEVERITIES.map((severity) => {
  const { fill, numeral, tone } = severityColors[severity];
  const { foreground, background } = tones[tone];
  return `
.badge.${severity} circle { fill: ${colors[fill]}; }
.badge.${severity} text { fill: ${colors[numeral]}; }
.tiles .${severity} strong { color: ${colors[foreground]}; }
.severity.${severity} { color: ${colors[foreground]}; background: ${colors[background]}; }`;
}).join("");

/**
 * Blocks and tables only: WebKit does not paginate flex or grid containers reliably. The system
 * fonts of both platforms cover Cyrillic. The sharing adapter sets the page's size and margins.
 */
export const REPORT_STYLES = `
* { box-sizing: border-box; margin: 0; padding: 0; }
html { -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: 100%; }
body { font: 10pt/1.4 -apple-system, Roboto, Arial, sans-serif; color: ${colors.text}; overflow-wrap: anywhere; }
table { width: 100%; border-collapse: collapse; }
th { font-weight: 400; text-align: left; }
tr, .unbroken { break-inside: avoid; page-break-inside: avoid; }
h1 { font-size: 21pt; line-height: 1.2; color: ${colors.navy}; }
h2 { padding: 7mm 0 2.5mm; font-size: 13pt; color: ${colors.navy}; }
dt, th, .metadata, .legend, footer { font-size: 8.5pt; color: ${colors.textSecondary}; }

header { padding-bottom: 4mm; border-bottom: 1.5pt solid ${colors.navy}; }
.eyebrow { margin-bottom: 2mm; font-weight: 700; letter-spacing: 0.08em; text-transform: uppercase; color: ${colors.accent}; }
.address { margin-top: 1.5mm; font-size: 11pt; color: ${colors.textSecondary}; }
.stamp, .draft-mark { float: right; font-weight: 700; letter-spacing: 0.08em; text-transform: uppercase; color: ${colors.warning}; }
.stamp { margin-left: 5mm; padding: 1.5mm 4mm; border: 1.5pt solid; border-radius: 2mm; font-size: 12pt; }
.draft-mark { padding-top: 1.5mm; font-size: 8.5pt; }
.notice { margin-top: 4mm; padding: 2.5mm 4mm; border-radius: 2mm; color: ${colors.warning}; background: ${colors.warningTint}; }
.watermark { position: fixed; z-index: 1; top: 42%; width: 100%; font-size: 72pt; font-weight: 700; text-align: center; text-transform: uppercase; opacity: 0.05; transform: rotate(-30deg); }
.empty { padding: 3mm 4mm; border: 0.75pt solid ${colors.divider}; border-radius: 2mm; color: ${colors.textSecondary}; }

.details { margin: 1mm 0 6mm; }
.details div { display: inline-block; width: 50%; padding: 4mm 4mm 0 0; vertical-align: top; }
dd { font-size: 11pt; font-weight: 600; }
.tiles { table-layout: fixed; border-collapse: separate; border-spacing: 0; border: 0.75pt solid ${colors.outline}; border-radius: 3mm; }
.tiles td { padding: 3mm 4mm; color: ${colors.textSecondary}; }
.tiles td + td { border-left: 0.75pt solid ${colors.outline}; }
.tiles strong { display: block; font-size: 20pt; line-height: 1.2; color: ${colors.navy}; }

.checklist th, .checklist td { padding: 2mm 0; border-bottom: 0.75pt solid ${colors.divider}; vertical-align: top; }
.checklist th { white-space: nowrap; }
.checklist .count { width: 8%; padding-left: 4mm; text-align: right; }
.checklist .numbers { width: 30%; padding-left: 8mm; }
.checklist .defects { font-weight: 700; color: ${colors.error}; }
.checklist .total td { border-bottom: 0; font-weight: 700; }

.badge { display: block; width: 7mm; height: 7mm; }
.badge circle { stroke: ${colors.surface}; stroke-width: 1.5; }
.badge text { font-size: 10.5px; font-weight: 700; text-anchor: middle; }
.plan { position: relative; margin: 3mm auto 6mm; }
.plan img { display: block; width: 100%; }
.pin { position: absolute; margin: -3.5mm 0 0 -3.5mm; }
.legend { text-align: center; }
.legend .badge { display: inline-block; width: 3.5mm; height: 3.5mm; margin-left: 3mm; vertical-align: middle; }
.legend span { margin-left: 5mm; }

.remark { padding: 3.5mm 0 3.5mm 10mm; border-top: 0.75pt solid ${colors.divider}; }
.remark .badge { float: left; margin: -0.8mm 0 0 -10mm; }
.remark h3 { font-size: 10pt; color: ${colors.navy}; }
.severity { float: right; margin-left: 4mm; padding: 0.5mm 2.5mm; border-radius: 1.5mm; font-size: 8.5pt; font-weight: 700; }
.text { margin: 1.2mm 0; font-size: 11pt; white-space: pre-wrap; }
.photo { display: inline-block; height: 38mm; max-width: 32%; margin: 2mm 1.3% 0 0; object-fit: contain; vertical-align: top; }
.photo.missing { width: 32%; height: 14mm; border: 0.75pt dashed ${colors.textPlaceholder}; line-height: 13.5mm; text-align: center; color: ${colors.textSecondary}; }

.signatures { table-layout: fixed; }
.signatures th { width: 28%; padding-bottom: 3.5mm; font-size: 10pt; color: ${colors.text}; vertical-align: bottom; }
.signatures td { padding: 4mm 0 0 5mm; font-size: 7pt; color: ${colors.textSecondary}; vertical-align: bottom; }
.signatures .name { width: 33%; }
.signatures .date { width: 17%; }
.signatures div { min-height: 5.5mm; border-bottom: 0.75pt solid ${colors.textSecondary}; font-size: 10pt; color: ${colors.text}; }
footer { padding-top: 4mm; }
${SEVERITY_STYLES}`;
