import type { viewer as english } from "../en/viewer";
import type { RussianTranslation } from "../russianTranslation";

export const viewer: RussianTranslation<typeof english> = {
  position: "{{position}} из {{total}}",
  previous: "Предыдущее изображение",
  next: "Следующее изображение",
};
