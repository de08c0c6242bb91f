import type { team as english } from "../en/team";
import type { RussianTranslation } from "../russianTranslation";

export const team: RussianTranslation<typeof english> = {
  previousMonth: "Предыдущий месяц",
  nextMonth: "Следующий месяц",
  totalReward: "Всего начислено",
  completed: "Осмотры",
  remarks: "Замечания",
  reward: "Начислено",
  nameAndRole: "Имя и роль",
  rate: "Ставка: <amount>{{perInspection}}</amount> за\u00a0осмотр +\u00a0<amount>{{perRemark}}</amount>\u00a0за\u00a0замечание",
  rateNotSet: "Ставка не задана",
  rateNotSetHelp:
    "Попросите администратора задать ставку на этот месяц. После этого появятся начисления.",
  noWork: "В этом месяце нет завершённых осмотров.",
  monthOffline: "Для загрузки этого месяца нужна сеть.",
  deactivated: "Доступ отключён",
  completedCountLabel: "{{completedCount}} завершено",
  contact: {
    title: "Контакты руководства",
    empty: "Контактов пока нет. Их добавляет администратор.",
    loadFailed: "Не удалось загрузить контакты.",
    call: "Позвонить",
    email: "Написать",
    callLabel: "Позвонить: {{name}}",
    emailLabel: "Написать: {{name}}",
    callFailed: "Звонок не начался. Номер: {{phone}}.",
    emailFailed: "Почтовое приложение не открылось. Адрес: {{email}}.",
  },
  employee: {
    title: "Сотрудник",
    openInspections: "Открытые осмотры",
    openInspectionsHelp: "Назначенные и в работе",
    noWork: "Нет завершённых осмотров",
    completedInspections: "Завершённые осмотры",
    noWorkHelp: "Здесь показаны осмотры, которые сотрудник завершил за месяц.",
    notFound: "Не в команде",
    notFoundHelp:
      "Сотрудник вышел из команды и в этом месяце не завершил для неё ни одного осмотра.",
  },
  inspections: {
    title: "Осмотры команды",
    linkHelp: "Правка и завершение",
    allEmployees: "Все сотрудники",
    status: { open: "Открытые", completed: "Завершённые" },
    emptyTitle: {
      open: "Нет открытых осмотров",
      completed: "Нет завершённых осмотров",
    },
    emptyMessage: {
      open: "Объекты появятся, когда их назначит администратор. Потяните вниз, чтобы обновить.",
      completed: "Осмотр попадает сюда после завершения.",
    },
  },
  export: {
    action: "Выгрузить отчёт",
    fileName: "Начисления {{month}}",
    empty: "Нечего выгружать",
    failed:
      "Не удалось выгрузить отчёт. Освободите место на телефоне и повторите.",
    staleTitle: "Данные могли устареть",
    staleMessage:
      "Нет связи с сервером. В файл попадут данные на {{fetchedAt}}, без более поздних осмотров и изменений ставки.",
    staleConfirm: "Всё равно выгрузить",
    staleFileName: "Начисления {{month}} по данным на {{fetchedAt}}",
  },
};
