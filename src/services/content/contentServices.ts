export type ContentServices = object;
