export const team = {
  previousMonth: "Previous month",
  nextMonth: "Next month",
  totalReward: "Total reward",
  completed: "Completed",
  remarks: "Remarks",
  reward: "Reward",
  nameAndRole: "Name and role",
  rate: "Rate: <amount>{{perInspection}}</amount> per inspection + <amount>{{perRemark}}</amount> per remark",
  rateNotSet: "Rate not set",
  rateNotSetHelp:
    "Ask the back office to set the rate for this month. Rewards appear once it is set.",
  noWork: "No inspections were completed in this month.",
  monthOffline: "This month is not saved on the phone. Connect to load it.",
  deactivated: "Deactivated",
  completedCountLabel: "{{completedCount}} completed",
  contact: {
    title: "Management contacts",
    empty: "No contacts yet. The back office adds them.",
    loadFailed: "Could not load the contacts.",
    call: "Call",
    email: "Email",
    callLabel: "Call {{name}}",
    emailLabel: "Email {{name}}",
    callFailed: "The call did not start. The number is {{phone}}.",
    emailFailed: "No mail app opened. The address is {{email}}.",
  },
  employee: {
    title: "Employee",
    openInspections: "Open inspections",
    openInspectionsHelp: "Assigned and in progress",
    noWork: "No completed inspections",
    completedInspections: "Completed inspections",
    noWorkHelp:
      "Inspections that this employee completes in the month are listed here.",
    notFound: "Not on the team",
    notFoundHelp:
      "This employee has left the team and completed nothing for it in this month.",
  },
  inspections: {
    title: "Team inspections",
    linkHelp: "Open, edit and complete",
    allEmployees: "All employees",
    status: { open: "Open", completed: "Completed" },
    emptyTitle: {
      open: "No open inspections",
      completed: "No completed inspections",
    },
    emptyMessage: {
      open: "Units appear here when the back office assigns them. Pull down to check again.",
      completed: "An inspection moves here once it is completed.",
    },
  },
  export: {
    action: "Export report",
    fileName: "Rewards {{month}}",
    empty: "Nothing to export",
    failed:
      "Could not export the report. Free up some space on the phone and try again.",
    staleTitle: "These figures may be out of date",
    staleMessage:
      "The server cannot be reached. The file will hold the figures as of {{fetchedAt}}, without any later inspection or change of rate.",
    staleConfirm: "Export anyway",
    staleFileName: "Rewards {{month}} as of {{fetchedAt}}",
  },
} as const;
