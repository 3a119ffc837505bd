export interface ValidationResult {
  /** What was measured, such as a species or a temperature. */
  subject: string;
  measured: string;
  isPassed: boolean;
}

export interface ValidationCheck {
  name: string;
  /** The criterion that each result must meet. */
  expected: string;
  run(): ValidationResult[];
}
