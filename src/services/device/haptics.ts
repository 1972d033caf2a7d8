export interface Haptics {
  celebrate(): void;
  acknowledge(): void;
}
