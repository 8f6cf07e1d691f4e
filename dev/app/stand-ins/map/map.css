/* Generated content keeps town names out of text queries, as they are on a native map. */
.town-name::before {
  content: attr(data-name);
}
