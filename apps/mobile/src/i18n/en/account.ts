export const account = {
  open: "Account: {{name}}, {{initials}}",
  title: "Account",
  role: { inspector: "Inspector", head: "Head of inspection" },
  signOut: "Sign out",
  signOutWarning: {
    title: "Sign out with unsynced work?",
    message_one:
      "{{count}} change has not reached the server. It stays on this phone and is sent only when you sign in here again.",
    message_other:
      "{{count}} changes have not reached the server. They stay on this phone and are sent only when you sign in here again.",
    confirm: "Sign out anyway",
    cancel: "Stay signed in",
  },
  signIn: {
    title: "Staff sign-in",
    introduction:
      "Use your work account to open the handover inspections assigned to you.",
    email: "Work email",
    password: "Password",
    showPassword: "Show password",
    hidePassword: "Hide password",
    help: "No account or password? Ask the back office.",
    submit: "Sign in",
    browseAsGuest: "Browse the catalogue as a guest",
    emailRequired: "Enter your work email.",
    passwordRequired: "Enter your password.",
    offline: "No connection. Signing in needs the internet.",
    keptWork_one:
      "{{count}} unsynced change is safe on this phone and will be sent after you sign in.",
    keptWork_other:
      "{{count}} unsynced changes are safe on this phone and will be sent after you sign in.",
  },
} as const;
