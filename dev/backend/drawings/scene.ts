// Scenes span x from -600 to 600 and y from 0 to 900. The animal stands at (0, 810).

export interface SceneColours {
  wall: string
  accent: string
}

export interface Scene {
  drawBackground: (colours: SceneColours) => string
  /** Covers the animal's legs, so a scene that has one needs an upright pose. */
  drawForeground?: () => string
}
