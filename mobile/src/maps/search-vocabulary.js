/** Words that find every entry of a category, whatever its name. */
export const CATEGORY_KEYWORDS = {
  garage: "garage mechanic كراج ميكانيكي",
  fuel: "fuel gas petrol station محطة وقود محروقات كازية"
};

/** Many landmarks are named in one language only. Each word of a group finds the others. */
export const SYNONYM_GROUPS = [
  "bank بنك مصرف",
  "camp مخيم",
  "church كنيسة",
  "clinic عيادة",
  "college كلية",
  "hospital مستشفى مشفى",
  "hotel فندق",
  "mosque مسجد",
  "municipality بلدية",
  "pharmacy صيدلية",
  "police شرطة",
  "restaurant مطعم",
  "school مدرسة",
  "square roundabout دوار ميدان",
  "university جامعة"
];
