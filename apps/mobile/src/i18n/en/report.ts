export const report = {
  share: "Share report",
  progress: "Preparing the report: photo {{photoNumber}} of {{photoCount}}",
  failed:
    "Could not make the report. Free up some space on the phone and try again.",
  missingImages_one:
    "{{count}} image is not on this phone, so the report marks it as missing. Share it again when you are online.",
  missingImages_other:
    "{{count}} images are not on this phone, so the report marks them as missing. Share it again when you are online.",
  fileName: "Report {{unit}}, {{complex}}",
  draftFileName: "Draft report {{unit}}, {{complex}}",

  title: "Handover inspection report",
  draft: "Draft",
  draftNotice:
    "The inspection is not completed. Items, remarks and their numbers may still change.",
  details: {
    unit: "Unit",
    location: "Location",
    startedAt: "Started",
    completedAt: "Completed",
    inspector: "Inspector",
    responsible: "Responsible person",
    notStarted: "Not started",
    notCompleted: "Not completed",
    notChosen: "Not chosen yet",
  },
  severityTotals: { minor: "Minor", major: "Major", critical: "Critical" },
  checklist: {
    title: "Checklist summary",
    section: "Section",
    itemCount: "Items",
    ok: "OK",
    defects: "Defects",
    unchecked: "Not checked",
    remarkNumbers: "Remark no.",
    total: "Total",
  },
  plan: {
    title: "Floor plan",
    legend: "The number on a pin is the number of its remark.",
    missing: "The floor plan was not available when this report was made.",
  },
  remarks: {
    title: "Remarks",
    empty: "No remarks were recorded.",
    pinned: "Pinned on the plan",
    missingPhoto: "Photo missing",
  },
  signatures: {
    title: "Signatures",
    buyer: "Buyer",
    builder: "Builder's representative",
    name: "Name",
    signature: "Signature",
    date: "Date",
  },
  footer: "Made on {{createdAt}} · Inspection {{inspectionId}}",
} as const;
