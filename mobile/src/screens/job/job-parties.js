/** Returns the display details of the party that a user with `role` deals with. */
export const getCounterpart = (job, role) => (role === "driver" ? job.customer : job.driver);

export const isRatingDue = (job, userId) =>
  job.status === "completed" && !job.ratedBy.includes(userId);
