#include "CommandHandler.h"

#include <charconv>
#include <cmath>
#include <cstdlib>
#include <stdexcept>

namespace pingtone {
namespace {

std::vector<std::string> splitFields(const std::string& line) {
  std::vector<std::string> fields(1);
  for (const char character : line) {
    if (character == '\t') {
      fields.emplace_back();
    } else {
      fields.back() += character;
    }
  }
  return fields;
}

std::optional<int64_t> parseInteger(const std::string& text) {
  int64_t value = 0;
  const char* end = text.data() + text.size();
  const auto result = std::from_chars(text.data(), end, value);
  return result.ec == std::errc() && result.ptr == end ? std::optional(value) : std::nullopt;
}

double parseNumber(const std::string& text) {
  // A probe has only integer arguments, for which `strtod` is needlessly slow.
  if (const auto integer = parseInteger(text)) {
    return static_cast<double>(*integer);
  }
  char* end = nullptr;
  const double value = std::strtod(text.c_str(), &end);
  if (text.empty() || *end != '\0') {
    throw std::invalid_argument("argument must be a number, received \"" + text + "\"");
  }
  return value;
}

/** Replaces control characters with spaces. */
std::string quoteJson(const std::string& text) {
  std::string json = "\"";
  for (const char character : text) {
    if (character == '"' || character == '\\') {
      json += '\\';
    }
    json += static_cast<unsigned char>(character) < ' ' ? ' ' : character;
  }
  return json + '"';
}

std::string formatOutcome(const ProbeOutcome& outcome) {
  std::string json = R"({"status":)" + quoteJson(getStatusName(outcome.status));
  if (outcome.status == ProbeStatus::ok) {
    // Whole nanoseconds with an exponent, which needs no floating-point formatting.
    json += R"(,"rttMs":)" + std::to_string(std::llround(outcome.rttMs * 1e6)) + "e-6";
    json += R"(,"bytes":)" + std::to_string(outcome.bytes);
  } else if (outcome.status == ProbeStatus::error) {
    json += R"(,"reason":)" + quoteJson(getReasonName(outcome.reason));
  }
  return json + '}';
}

}  // namespace

void CommandHandler::handleLine(const std::string& line) {
  const std::vector<std::string> fields = splitFields(line);
  const int64_t id = parseInteger(fields[0]).value_or(0);
  try {
    if (fields.size() < 2) {
      throw std::invalid_argument("request must have an ID and a method, received \"" + line + '"');
    }
    callMethod(id, fields[1], {fields.begin() + 2, fields.end()});
  } catch (const std::invalid_argument& error) {
    writeResponse(id, "error", quoteJson(error.what()));
  }
}

void CommandHandler::callMethod(int64_t id, const std::string& method,
                                const std::vector<std::string>& arguments) {
  const auto isCall = [&](const char* name, size_t argumentCount) {
    return method == name && arguments.size() == argumentCount;
  };
  const auto getNumber = [&](size_t index) { return parseNumber(arguments[index]); };
  const auto writeResult = [this, id](const std::string& json) {
    writeResponse(id, "result", json);
  };

  if (isCall("sendProbe", 4)) {
    engine_.sendProbe(arguments[0], getNumber(1), getNumber(2), getNumber(3),
                      [=](const ProbeOutcome& outcome) { writeResult(formatOutcome(outcome)); });
  } else if (isCall("resolveHost", 1)) {
    engine_.resolveHost(arguments[0], [=](const std::optional<std::string>& ip) {
      writeResult(ip ? quoteJson(*ip) : "null");
    });
  } else if (isCall("openSession", 1)) {
    engine_.openSession(arguments[0],
                        [=](bool isPermitted) { writeResult(isPermitted ? "true" : "false"); });
  } else if (isCall("handleNetworkChange", 0)) {
    engine_.handleNetworkChange();
    writeResult("null");
  } else if (isCall("closeSession", 0)) {
    engine_.closeSession();
    writeResult("null");
  } else if (isCall("renderTone", 5)) {
    writeResult(quoteJson(synthesizer_.renderTone(arguments[0], getNumber(1), getNumber(2),
                                                  getNumber(3), getNumber(4))));
  } else if (isCall("renderLossTone", 2)) {
    writeResult(quoteJson(synthesizer_.renderLossTone(getNumber(0), getNumber(1))));
  } else {
    throw std::invalid_argument("unknown method \"" + method + "\" with " +
                                std::to_string(arguments.size()) + " arguments");
  }
}

void CommandHandler::writeResponse(int64_t id, const char* key, const std::string& json) {
  const std::string line = R"({"id":)" + std::to_string(id) + ",\"" + key + "\":" + json + "}\n";
  const std::lock_guard lock(outputMutex_);
  writeOutput_(line);
}

}  // namespace pingtone
