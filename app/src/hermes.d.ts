/** Hermes has it, and React Native's types do not. */
declare function btoa(bytes: string): string;
