#pragma once

#include <cstdint>
#include <functional>
#include <mutex>
#include <string>
#include <string_view>
#include <vector>

#include "audio/ToneSynthesizer.h"
#include "icmp/Engine.h"

namespace pingtone {

/**
 * Runs request lines of tab-separated fields: an integer ID, a method and its arguments. Each gets
 * one line of JSON, `{"id":1,"result":…}` or `{"id":1,"error":"…"}`, in order of completion.
 */
class CommandHandler {
 public:
  explicit CommandHandler(std::function<void(std::string_view)> writeOutput)
      : writeOutput_(std::move(writeOutput)) {}

  void handleLine(const std::string& line);

 private:
  void callMethod(int64_t id, const std::string& method, const std::vector<std::string>& arguments);
  void writeResponse(int64_t id, const char* key, const std::string& json);

  std::function<void(std::string_view)> writeOutput_;
  std::mutex outputMutex_;
  ToneSynthesizer synthesizer_;
  // Declared last, because its thread writes responses until it is destroyed.
  Engine engine_;
};

}  // namespace pingtone
