/** Shape of the generated border of Slovakia: a closed ring. */
export type BorderRing = [lon: number, lat: number][];
