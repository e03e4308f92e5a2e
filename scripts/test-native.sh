#!/usr/bin/env bash
# Checks the native sources as far as is possible without the phone SDKs. Only each platform's core
# is compiled and tested; the files that call an SDK are checked for syntax and style alone.
set -euo pipefail
cd "$(dirname "$0")/.."

module_directory=modules/capture-engine

echo "Swift: syntax"
find "$module_directory/ios" -name '*.swift' -print0 |
  xargs -0 bash scripts/run-swift.sh swiftc -frontend -parse -swift-version 5

echo "Swift: style"
bash scripts/run-swift.sh swift format lint --strict --parallel --recursive \
  "$module_directory/Package.swift" "$module_directory/ios" "$module_directory/ios-tests"

echo "Swift: core tests"
bash scripts/run-swift.sh swift test --disable-swift-testing --package-path "$module_directory"

echo "Kotlin: syntax and style"
ktlint --relative "$module_directory/android/src/**/*.kt" "bench/**/*.kt"

echo "Kotlin: core tests"
bash scripts/test-kotlin-core.sh
