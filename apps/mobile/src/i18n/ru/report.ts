import type { report as english } from "../en/report";
import type { RussianTranslation } from "../russianTranslation";

export const report: RussianTranslation<typeof english> = {
  share: "Отправить акт",
  progress: "Готовим акт: фото {{photoNumber}} из {{photoCount}}",
  failed: "Не удалось составить акт. Освободите место на телефоне и повторите.",
  missingImages_one:
    "На телефоне нет {{count}} изображения, и в акте это отмечено. Отправьте акт ещё раз, когда появится сеть.",
  missingImages_few:
    "На телефоне нет {{count}} изображений, и в акте это отмечено. Отправьте акт ещё раз, когда появится сеть.",
  missingImages_many:
    "На телефоне нет {{count}} изображений, и в акте это отмечено. Отправьте акт ещё раз, когда появится сеть.",
  missingImages_other:
    "На телефоне нет {{count}} изображения, и в акте это отмечено. Отправьте акт ещё раз, когда появится сеть.",
  fileName: "Акт осмотра {{unit}}, {{complex}}",
  draftFileName: "Черновик акта {{unit}}, {{complex}}",

  title: "Акт осмотра при приёмке",
  draft: "Черновик",
  draftNotice:
    "Осмотр не завершён. Пункты, замечания и их номера ещё могут измениться.",
  details: {
    unit: "Объект",
    location: "Расположение",
    startedAt: "Начат",
    completedAt: "Завершён",
    inspector: "Инспектор",
    responsible: "Ответственный",
    notStarted: "Не начат",
    notCompleted: "Не завершён",
    notChosen: "Ещё не выбран",
  },
  severityTotals: {
    minor: "Мелкие",
    major: "Серьёзные",
    critical: "Критичные",
  },
  checklist: {
    title: "Итоги по чек-листу",
    section: "Раздел",
    itemCount: "Пункты",
    ok: "Норма",
    defects: "Дефекты",
    unchecked: "Не проверено",
    remarkNumbers: "№ замечаний",
    total: "Итого",
  },
  plan: {
    title: "План помещения",
    legend: "Номер метки совпадает с номером замечания.",
    missing: "При составлении акта план был недоступен.",
  },
  remarks: {
    title: "Замечания",
    empty: "Замечания не зафиксированы.",
    pinned: "Отмечено на плане",
    missingPhoto: "Фото недоступно",
  },
  signatures: {
    title: "Подписи сторон",
    buyer: "Покупатель",
    builder: "Представитель застройщика",
    name: "ФИО",
    signature: "Подпись",
    date: "Дата",
  },
  footer: "Составлен {{createdAt}} · Осмотр {{inspectionId}}",
};
