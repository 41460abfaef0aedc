const INITIAL_CAPACITY = 256;

/** A typed array that grows as values are appended. Its memory is outside the JavaScript heap. */
export class Column {
  constructor(ArrayType) {
    this.values = new ArrayType(INITIAL_CAPACITY);
    this.length = 0;
  }

  push(value) {
    if (this.length === this.values.length) {
      const values = new this.values.constructor(this.length * 2);
      values.set(this.values);
      this.values = values;
    }
    this.values[this.length++] = value;
  }

  /** A view of the appended values. */
  toArray() {
    return this.values.subarray(0, this.length);
  }
}
