/** Fictional rows in the format of data/landmarks.json. */
export const LANDMARK_ROWS = [
  ["landmark", 31.9, 35.204, "دوار التجربة", "Sample Square"],
  ["health", 32.222, 35.255, "صيدلية الياسمين", "Jasmine Pharmacy"],
  ["health", 31.896, 35.2, "صيدلية الياسمين", "Jasmine Pharmacy"],
  ["garage", 31.97, 35.199, "ورشة المفتاح", "Wrench Works"],
  ["garage", 31.893, 35.206, "ورشة البرغي", "Bolt Works", ["Old Depot"]],
  ["education", 31.96, 35.216, "", "Jifna University"],
  ["fuel", 31.4, 35.4, "استراحة البادية", "Desert Stop"],
  ["town", 31.5, 35.45, "قرية التجربة", "Testville"]
];
