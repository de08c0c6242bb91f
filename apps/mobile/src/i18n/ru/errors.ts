import type { errors as english } from "../en/errors";
import type { RussianTranslation } from "../russianTranslation";

export const errors: RussianTranslation<typeof english> = {
  unknown: "Сервер отклонил запрос. Повторите или обновите приложение.",
  invalid_request:
    "Сервер не принял запрос. Повторите или обновите приложение.",
  request_too_large: "Слишком большой объём для отправки.",
  not_found: "Этого больше нет.",
  too_many_requests: "Слишком много попыток. Подождите несколько минут.",
  internal_error: "На сервере неполадки. Повторите чуть позже.",
  service_unavailable: "Сервер недоступен. Повторите чуть позже.",
  invalid_credentials: "Неверная почта или пароль.",
  invalid_access_token: "Сеанс истёк. Войдите снова.",
  invalid_refresh_token: "Сеанс истёк. Войдите снова.",
  forbidden: "У вашей учётной записи нет доступа.",
  complex_not_found: "Этого комплекса больше нет в каталоге.",
  unit_not_available: "Этот объект больше не продаётся.",
  invalid_operation: "Сервер не принял это изменение.",
  inspection_not_found: "Этого осмотра больше нет.",
  inspection_not_assigned:
    "Объект передан другому инспектору. Попросите администратора вернуть его и повторите.",
  inspection_completed: "Осмотр уже завершён, изменить его нельзя.",
  item_not_found: "Этого пункта нет в чек-листе осмотра.",
  remark_not_found: "На сервере нет этого замечания.",
  remark_deleted: "Замечание удалено на другом устройстве.",
  not_remark_author: "Изменить замечание может только его автор.",
  too_many_remarks: "В осмотре может быть не больше 500 замечаний.",
  defect_conflict:
    "На другом устройстве отмечен дефект, поэтому пункт остаётся дефектом.",
  newer_edit_exists:
    "Замечание позже изменили на другом устройстве, сохранён тот текст.",
  unchecked_items: "Не все пункты проверены.",
  defect_without_remark: "Есть дефект без замечания.",
  photos_pending: "Фото ещё загружаются",
  invalid_responsible: "Ответственный больше не в команде. Выберите другого.",
  too_many_photos: "К замечанию можно приложить не больше 10 фото.",
  photo_not_attached: "Это фото больше не прикреплено к замечанию.",
  photo_too_large: "Фото слишком большое для отправки.",
  invalid_photo: "Сервер не смог прочитать это фото.",
  photo_file_missing:
    "Файла этого фото больше нет на телефоне. Удалите его и снимите заново.",
  upload_failed: "Фото не удалось отправить за пять попыток.",
  recovered_change:
    "Изменение восстановлено из памяти телефона. Повторите, чтобы отправить его.",
};
