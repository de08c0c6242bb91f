import type { common as english } from "../en/common";
import type { RussianTranslation } from "../russianTranslation";

export const common: RussianTranslation<typeof english> = {
  appName: "Новосёл",
  back: "Назад",
  close: "Закрыть",
  cancel: "Отмена",
  retry: "Повторить",
  loading: "Загрузка",
  offlineBanner: "Нет сети, данные на {{fetchedAt}}",
  noConnection: "Нет соединения",
  noConnectionHelp:
    "Подключитесь, чтобы загрузить этот экран. Потом он будет доступен без сети.",
  loadFailed: "Не удалось загрузить",
  loadFailedHelp: "На сервере неполадки. Повторите чуть позже.",
  saveFailed: "Не удалось сохранить. Освободите место на телефоне и повторите.",
  crash: {
    title: "Что-то пошло не так",
    message:
      "Всё сохранённое осталось на телефоне. Перезапустите, чтобы продолжить.",
    restart: "Перезапустить",
  },
  language: { title: "Язык", system: "Авто", en: "English", ru: "Русский" },
  tabs: {
    inspections: "Осмотры",
    team: "Команда",
    catalog: "Каталог",
    saved: "Избранное",
    compare: "Сравнение",
  },
  role: { inspector: "Инспектор", head: "Руководитель" },
  severity: { minor: "Мелкое", major: "Серьёзное", critical: "Критичное" },
};
