export const viewer = {
  position: "{{position}} of {{total}}",
  previous: "Previous image",
  next: "Next image",
} as const;
