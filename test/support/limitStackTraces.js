// React's development build captures a stack for each element, and Jest raises the depth to 100.
Error.stackTraceLimit = 10;
