export type MapProps = object;
