const SUMMARY = `
<header>
  {{#isDraft}}<span class="stamp">{{texts.draft}}</span>{{/isDraft}}
  <p class="eyebrow">{{texts.title}}</p>
  <h1>{{unitTitle}}, {{complexName}}</h1>
  <p class="address">{{address}}</p>
</header>
{{#isDraft}}<p class="notice">{{texts.draftNotice}}</p>{{/isDraft}}

<dl class="details">{{#details}}<div><dt>{{label}}</dt><dd>{{value}}</dd></div>{{/details}}</dl>

<table class="tiles"><tr>
  <td><strong>{{remarks.length}}</strong>{{texts.remarks.title}}</td>
  {{#severities}}<td class="{{severity}}"><strong>{{count}}</strong>{{label}}</td>{{/severities}}
</tr></table>`;

const CHECKLIST = `
<h2>{{texts.checklist.title}}</h2>
<table class="checklist">
  <thead><tr>
    <th>{{texts.checklist.section}}</th>
    <th class="count">{{texts.checklist.itemCount}}</th>
    <th class="count">{{texts.checklist.ok}}</th>
    <th class="count">{{texts.checklist.defects}}</th>
    <th class="count">{{texts.checklist.unchecked}}</th>
    <th class="numbers">{{texts.checklist.remarkNumbers}}</th>
  </tr></thead>
  <tbody>
    {{#sections}}<tr><td>{{title}}</td>{{>counts}}<td class="numbers">{{remarkNumbers}}</td></tr>{{/sections}}
    {{#total}}<tr class="total"><td>{{texts.checklist.total}}</td>{{>counts}}<td></td></tr>{{/total}}
  </tbody>
</table>`;

const COUNTS = `
<td class="count">{{itemCount}}</td>
<td class="count">{{okCount}}</td>
<td class="count{{#defectCount}} defects{{/defectCount}}">{{defectCount}}</td>
<td class="count">{{uncheckedCount}}</td>`;

/** SVG, because a print engine may drop CSS backgrounds. */
const BADGE = `<svg class="badge {{severity}}" viewBox="0 0 24 24"><circle cx="12" cy="12" r="11"/><text x="12" y="15.8">{{number}}</text></svg>`;

const PLAN = `
<section class="unbroken">
  <h2>{{texts.plan.title}}{{>draftMark}}</h2>
  {{#plan}}
  <div class="plan" style="max-width: {{maxWidthMm}}mm">
    <img src="{{{dataUri}}}" alt="{{texts.plan.title}}">
    {{#pins}}<span class="pin" style="left: {{leftPercent}}%; top: {{topPercent}}%">{{>badge}}</span>{{/pins}}
  </div>
  {{#pins.length}}
  <p class="legend">{{#severities}}{{>badge}} {{label}} {{/severities}}<span>{{texts.plan.legend}}</span></p>
  {{/pins.length}}
  {{/plan}}
  {{^plan}}<p class="empty">{{texts.plan.missing}}</p>{{/plan}}
</section>`;

/** The heading is inside the first remark's block, because WebKit ignores break-after: avoid. */
const REMARKS = `
{{#remarks}}
<div class="unbroken">
  {{#isFirst}}<h2>{{texts.remarks.title}}{{>draftMark}}</h2>{{/isFirst}}
  <article class="remark">
    {{>badge}}
    <span class="severity {{severity}}">{{severityLabel}}</span>
    <h3>{{itemTitle}}</h3>
    <p class="text">{{text}}</p>
    <p class="metadata">{{metadata}}</p>
    {{#photos}}{{#dataUri}}<img class="photo" src="{{{dataUri}}}" alt="">{{/dataUri}}{{^dataUri}}<span class="photo missing">{{texts.remarks.missingPhoto}}</span>{{/dataUri}}{{/photos}}
  </article>
</div>
{{/remarks}}
{{^remarks}}
<div class="unbroken"><h2>{{texts.remarks.title}}</h2><p class="empty">{{texts.remarks.empty}}</p></div>
{{/remarks}}`;

/** The footer names the unit, because the signatures may be alone on their page. */
const SIGNATURES = `
<section class="unbroken">
  <h2>{{texts.signatures.title}}{{>draftMark}}</h2>
  <table class="signatures">
    {{#signers}}
    <tr>
      <th>{{role}}</th>
      <td class="name"><div>{{name}}</div>{{texts.signatures.name}}</td>
      <td><div></div>{{texts.signatures.signature}}</td>
      <td class="date"><div></div>{{texts.signatures.date}}</td>
    </tr>
    {{/signers}}
  </table>
  <footer>{{unitTitle}}, {{complexName}} · {{address}}<br>{{appName}} · {{footer}}</footer>
</section>`;

export const REPORT_PARTIALS = {
  summary: SUMMARY,
  checklist: CHECKLIST,
  counts: COUNTS,
  badge: BADGE,
  plan: PLAN,
  remarks: REMARKS,
  signatures: SIGNATURES,
  draftMark: `{{#isDraft}}<span class="draft-mark">{{texts.draft}}</span>{{/isDraft}}`,
};

/** Only the app's own styles and image data are raw ({{{...}}}). */
export const REPORT_TEMPLATE = `<!doctype html>
<html lang="{{language}}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="format-detection" content="telephone=no">
  <title>{{texts.title}}: {{unitTitle}}, {{complexName}}</title>
  <style>{{{styles}}}</style>
</head>
<body>
  {{#isDraft}}<div class="watermark">{{texts.draft}}</div>{{/isDraft}}
  {{>summary}}
  {{>checklist}}
  {{#hasPlan}}{{>plan}}{{/hasPlan}}
  {{>remarks}}
  {{>signatures}}
</body>
</html>`;
