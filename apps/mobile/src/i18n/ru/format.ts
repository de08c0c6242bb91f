import type { format as english } from "../en/format";
import type { RussianTranslation } from "../russianTranslation";

export const format: RussianTranslation<typeof english> = {
  price: "{{value}}\u00a0₽",
  priceInMillions: "{{value}}\u00a0млн\u00a0₽",
  priceInThousands: "{{value}}\u00a0тыс.\u00a0₽",
  pricePerM2: "{{value}}\u00a0₽/м²",
  area: "{{value}}\u00a0м²",
  quarter: "{{quarter}}\u00a0кв.\u00a0{{year}}",
  pastQuarter: "Сдан · {{quarter}}",
  unitType: {
    apartment: "Квартира",
    commercial: "Помещение",
    parking: "Машино-место",
    storage: "Кладовая",
    hotel: "Номер",
  },
  studio: "Студия",
  apartmentWithRooms: "{{rooms}}-комн. квартира",
  building: "Корпус {{name}}",
  section: "Секция {{name}}",
  floor: "Этаж {{floor}}",
  floorOfCount: "Этаж {{floor}} из {{floorCount}}",
};
